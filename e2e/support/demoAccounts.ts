import { expect } from '@playwright/test';
import demoAccounts from '../../dev/demo-accounts.json';
import type { Schemas } from '../../src/api/types';
import { signIn, type Account } from './api';

const accountsByRole = new Map<string, Account>();

export async function signInDemoAccount(role: Schemas['Role']): Promise<Account> {
  const { email } = demoAccounts.find(account => account.role === role)!;
  // The resend limit refuses a code while another worker is signing in as the same member.
  await expect(async () => {
    accountsByRole.set(role, accountsByRole.get(role) ?? (await signIn(email)));
  }).toPass({ timeout: 45_000 });
  return accountsByRole.get(role)!;
}
