import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { readSettings, settingsSchema } from '@gareichi/server/settings';
import { expect, test } from 'vitest';
import { REPOSITORY_DIRECTORY } from '../../support/release';

const manual = await readFile(`${REPOSITORY_DIRECTORY}/docs/operations.md`, 'utf8');
const exampleFile = await readFile(`${REPOSITORY_DIRECTORY}/.env.example`, 'utf8');

const defaultByName = Object.fromEntries(
  Object.entries(settingsSchema.shape).map(([name, schema]) => {
    const result = schema.safeParse(undefined);
    return [name, result.success ? String(result.data ?? 'none') : 'required'];
  }),
);
const settingNames = Object.keys(defaultByName).sort();

test('the manual lists exactly the settings, each with its default', () => {
  const rows = [...manual.matchAll(/^\| `([A-Z_]+)` +\| `?([^`\s]+)/gm)];

  expect(Object.fromEntries(rows.map(row => row.slice(1)))).toEqual(defaultByName);
});

test('.env.example names every setting', () => {
  expect(exampleFile.match(/[A-Z_]+(?==)/g)?.sort()).toEqual(settingNames);
});

test('.env.example leaves exactly the required settings to fill in', () => {
  const requiredNames = settingNames.filter(name => defaultByName[name] === 'required');

  expect(parseEnv(exampleFile)).toEqual(Object.fromEntries(requiredNames.map(name => [name, ''])));
});

test.each([
  ['TOKEN_SECRET', 'short-secret'],
  ['SMTP_URL', 'user:secret@mail.example'],
  ['SMS_GATEWAY_URL', 'https://user:secret@sms.example'],
  ['PUBLIC_URL', 'secret'],
] as const)('an invalid %s is reported without its value', (name, value) => {
  const schema = settingsSchema.pick({ [name]: true } as Record<typeof name, true>);

  expect(() => readSettings(schema, { [name]: value })).toThrow(
    new RegExp(`^(?!.*secret).*${name}`),
  );
});
