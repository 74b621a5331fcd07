import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '../..');

function resolveStoreBilling(platform) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
  return JSON.parse(output).modules.find(({ packageName }) => packageName === 'store-billing');
}

it('links the StoreBilling pod to a Swift class that exists', () => {
  const { pods, modules } = resolveStoreBilling('apple');
  const [{ podName, podspecDir }] = pods;
  const [{ class: className }] = modules;
  expect(podName).toBe('StoreBilling');
  expect(fs.readFileSync(path.join(podspecDir, `${className}.swift`), 'utf8')).toContain(
    `public final class ${className}: Module`,
  );
});

it('links the store-billing Gradle project to a Kotlin class that exists', () => {
  const [{ sourceDir, modules }] = resolveStoreBilling('android').projects;
  const nameParts = modules[0].classifier.split('.');
  const source = fs.readFileSync(
    `${path.join(sourceDir, 'src/main/java', ...nameParts)}.kt`,
    'utf8',
  );
  expect(source).toContain(`package ${nameParts.slice(0, -1).join('.')}\n`);
  expect(source).toContain(`class ${nameParts.at(-1)} : Module()`);
});
