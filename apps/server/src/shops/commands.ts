import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { emailField, nameField } from '@bikeskilog/core/api';
import { countOf } from '@bikeskilog/core/format';
import type { Db } from '../db/connect';
import type { OperatorCommand } from '../operator/command';
import { addStaff, admitShop, getShopByName, removeShop, removeStaff } from './registry';
import { shopLinks, shops, shopStaff, type Shop } from './tables';

const currencyField = z
  .string()
  .toUpperCase()
  .refine((code) => Intl.supportedValuesOf('currency').includes(code), 'Use an ISO 4217 code such as EUR or USD');

function parseArgument(schema: z.ZodType<string>, argumentName: string, value: string | undefined): string {
  if (value === undefined) throw new Error(`${argumentName} is missing.`);
  const result = schema.safeParse(value);
  if (!result.success) throw new Error(`Invalid ${argumentName} "${value}": ${result.error.issues[0].message}.`);
  return result.data;
}

const parseName = (value: string | undefined) => parseArgument(nameField, 'NAME', value);

function parseEmails(values: string[]): string[] {
  if (values.length === 0) throw new Error('EMAIL is missing.');
  return values.map((value) => parseArgument(emailField, 'EMAIL', value));
}

async function describeShop(db: Db, shop: Shop): Promise<string> {
  const staff = await db.select().from(shopStaff).where(eq(shopStaff.shopId, shop.id)).orderBy(shopStaff.email);
  const linkCount = await db.$count(shopLinks, eq(shopLinks.shopId, shop.id));
  const emails = staff.map(({ email }) => email).join(', ') || 'none';
  return `"${shop.name}" (${shop.currency}), ${countOf(linkCount, 'linked item')}, staff: ${emails}`;
}

const createStaffCommand = (name: string, description: string, changeStaff: typeof addStaff): OperatorCommand => ({
  name,
  usage: `"NAME" EMAIL...  ${description}`,
  async run(db, [shopName, ...emails]) {
    const shop = await getShopByName(db, parseName(shopName));
    await changeStaff(db, shop, parseEmails(emails));
    return describeShop(db, shop);
  },
});

export const shopCommands: OperatorCommand[] = [
  {
    name: 'admit-shop',
    usage: '"NAME" CURRENCY EMAIL...  Admits a shop, with the currency of its estimates and its staff addresses',
    async run(db, [name, currency, ...emails]) {
      const fields = { name: parseName(name), currency: parseArgument(currencyField, 'CURRENCY', currency) };
      return `Admitted ${await describeShop(db, await admitShop(db, fields, parseEmails(emails)))}`;
    },
  },
  createStaffCommand('add-staff', 'Gives these addresses access to the portal', addStaff),
  createStaffCommand('remove-staff', 'Ends the access of these addresses immediately', removeStaff),
  {
    name: 'remove-shop',
    usage: '"NAME"  Removes a shop with its staff, links and pending estimates; its past work stays',
    async run(db, [name, ...extraArguments]) {
      // An unquoted "Alpine Cycles" would otherwise remove a shop named "Alpine".
      if (extraArguments.length > 0) throw new Error('Expected one NAME. Put quotes around a name with spaces.');
      const shop = await getShopByName(db, parseName(name));
      await removeShop(db, shop);
      return `Removed "${shop.name}"`;
    },
  },
  {
    name: 'list-shops',
    usage: ' Lists the shops with their staff',
    async run(db) {
      const allShops = await db.select().from(shops).orderBy(shops.name);
      const lines = await Promise.all(allShops.map((shop) => describeShop(db, shop)));
      return lines.join('\n') || 'No shop has been admitted';
    },
  },
];
