import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { providerSettings } from './connections/configure';
import { smtpSettings } from './mail/smtp';
import { readSettings, serverSettings } from './settings';

const exampleEnv = parseEnv(readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8'));

test('.env.example lists every setting', () => {
  const settingNames = [serverSettings, smtpSettings, providerSettings].flatMap(({ shape }) => Object.keys(shape));
  expect(Object.keys(exampleEnv).sort()).toEqual(settingNames.sort());
});

test('.env.example has no usable SECRET_KEY', () => {
  expect(() => readSettings(serverSettings, exampleEnv)).toThrow('SECRET_KEY: set it');
});

test('.env.example shows the real defaults', () => {
  const required = {
    DATABASE_URL: exampleEnv.DATABASE_URL,
    PUBLIC_URL: exampleEnv.PUBLIC_URL,
    SECRET_KEY: 'k'.repeat(32),
  };
  expect(readSettings(serverSettings, { ...exampleEnv, ...required })).toEqual(readSettings(serverSettings, required));
});
