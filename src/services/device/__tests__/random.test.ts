import { random } from '../random';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

it('creates a new UUID at each call', () => {
  const id = random.createId();
  expect(id).toMatch(/^[0-9a-f-]{36}$/);
  expect(random.createId()).not.toBe(id);
});

it('draws numbers from Math.random', () => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0.25);
  expect(random.getNumber()).toBe(0.25);
});
