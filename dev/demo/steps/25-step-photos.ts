import type { Schemas } from '../../api/apiClient.ts';
import { getRecord, getSetupApi, type DemoShop } from '../demoShop.ts';
import { drawCar, drawSeats, drawWheelCloseUp } from '../photos/scenes.ts';
import { uploadPhoto } from '../photos/uploadPhoto.ts';

const svgsByStepIndexBySopTitle: Record<string, Record<number, string>> = {
  'Two-Bucket Wash': { 0: drawWheelCloseUp('#1d4ed8', 'clean'), 1: drawCar('#1d4ed8', 'foamed') },
  'Full Detail': { 2: drawCar('#b91c1c', 'foamed'), 6: drawSeats('clean') },
};

export default async function loadStepPhotos(demo: DemoShop): Promise<void> {
  const api = getSetupApi(demo);
  const sops = await api.list<Schemas['Sop']>('/sops');
  for (const [title, svgsByStepIndex] of Object.entries(svgsByStepIndexBySopTitle)) {
    const sop = getRecord(sops, 'title', title);
    const steps = await Promise.all(
      sop.steps.map(async (step, index) => {
        const svg = svgsByStepIndex[index];
        return svg ? { ...step, photoKey: await uploadPhoto(api, svg) } : step;
      }),
    );
    await api.patch(`/sops/${sop.id}`, { steps });
  }
}
