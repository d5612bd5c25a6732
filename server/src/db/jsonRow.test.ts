import { expect, it } from 'vitest';
import { createProduct, createShop } from '../../test/factories.ts';
import { dependencies } from '../../test/testServer.ts';
import { products } from '../modules/products/tables.ts';
import { selectAsJson } from './jsonRow.ts';

it('reads the same row as a select of its columns', async () => {
  const { api } = await createShop();
  const { id } = await createProduct(api, { costPerContainer: '999999999.000001', brand: null });
  await api.patch(`/products/${id}`).send({ name: '"Quoted" \\ 名前', qtyOnHand: '1.50' });

  const [{ row, columns }] = await dependencies.db
    .select({ row: selectAsJson(products), columns: products })
    .from(products);

  expect(row).toStrictEqual(columns);
});
