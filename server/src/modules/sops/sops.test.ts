import { describe, expect, it } from 'vitest';
import { createMember, createShop, createStartedJob, get, post } from '../../../test/factories.ts';

async function createShopWithSop() {
  const owner = await createShop();
  const steps = [{ text: 'Foam', minutes: 5 }, { text: 'Rinse' }];
  return { ...owner, sop: await post(owner.api, '/sops', { title: 'Wash', steps }) };
}

describe('/sops', () => {
  it('keeps the step ids when the steps are reordered', async () => {
    const { api, sop } = await createShopWithSop();
    const [foam, rinse] = sop.steps;

    const { body } = await api.patch(`/sops/${sop.id}`).send({ steps: [rinse, foam] });

    expect(body.steps).toEqual([
      { id: rinse.id, text: 'Rinse', minutes: null, photoKey: null },
      { id: foam.id, text: 'Foam', minutes: 5, photoKey: null },
    ]);
  });

  it('leaves the steps alone when only the title changes', async () => {
    const { api, sop } = await createShopWithSop();

    const { body } = await api.patch(`/sops/${sop.id}`).send({ title: 'Hand wash' });

    expect(body).toMatchObject({
      title: 'Hand wash',
      steps: [{ text: 'Foam' }, { text: 'Rinse' }],
    });
  });

  it('keeps the later title when an earlier edit arrives last', async () => {
    const { api, sop } = await createShopWithSop();
    const path = `/sops/${sop.id}`;
    await api.patch(path).set('X-Edited-At', '2030-06-03T14:00:00Z').send({ title: 'Later' });

    await api.patch(path).set('X-Edited-At', '2030-06-03T13:00:00Z').send({ title: 'Earlier' });

    expect((await get(api, path)).title).toBe('Later');
  });

  it('names the step whose text is blank', async () => {
    const { api } = await createShop();

    const { body } = await api
      .post('/sops')
      .send({ title: 'Wash', steps: [{ text: 'Foam' }, { text: ' ' }] });

    expect(body.errors).toMatchObject([{ field: 'steps.1.text' }]);
  });

  it('refuses 201 steps with too_many_steps', async () => {
    const { api } = await createShop();
    const steps = Array.from({ length: 201 }, () => ({ text: 'Rinse' }));

    const { body } = await api.post('/sops').send({ title: 'Wash', steps });

    expect(body.code).toBe('too_many_steps');
  });

  it('lets a detailer read an SOP but not change it', async () => {
    const { shop, sop } = await createShopWithSop();
    const { api } = await createMember(shop.id, 'detailer');

    await api.get(`/sops/${sop.id}`).expect(200);
    await api.patch(`/sops/${sop.id}`).send({ title: 'Mine' }).expect(403);
    await api.delete(`/sops/${sop.id}`).expect(403);
  });

  it('leaves a deleted SOP out of the list', async () => {
    const { api, sop } = await createShopWithSop();

    await api.delete(`/sops/${sop.id}`).expect(204);

    expect((await get(api, '/sops')).items).toEqual([]);
  });

  it('unlinks a deleted SOP from its services', async () => {
    const { api, sop } = await createShopWithSop();
    const service = await post(api, '/services', { name: 'Wash', price: '50', sopId: sop.id });

    await api.delete(`/sops/${sop.id}`);

    expect((await get(api, `/services/${service.id}`)).sopId).toBeNull();
  });

  it('leaves the checklist of a job in progress unchanged by an edit', async () => {
    const { api, sop, job } = await createStartedJob();

    await api
      .patch(`/sops/${sop.id}`)
      .send({ title: 'Polish', steps: [{ text: 'Buff' }] })
      .expect(200);

    expect((await get(api, `/jobs/${job.id}`)).sops).toMatchObject([
      { title: 'Wash', steps: [{ text: 'Rinse' }, { text: 'Dry' }] },
    ]);
  });
});
