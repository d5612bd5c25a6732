import type { Schemas } from '../../api/apiClient.ts';
import { getSetupApi, type DemoShop } from '../demoShop.ts';

// prettier-ignore
const clientRows = [
  // name, address, preferences
  ['Priya Raman', '1804 Juniper Lane', 'Fragrance-free products only. Leave the child seat in place.'],
  ['Marcus Bell', '77 Lakeview Terrace', 'Satin tire finish, never gloss. Text when finished.'],
  ['Elena Vasquez', '2310 Mesa Court', 'Gate code 4417. The dog is friendly.'],
  ['Tom Okafor', '945 Quarry Road', ''],
  ['Hannah Lindqvist', '58 Pecan Grove', 'Hand wash only: the paint is coated.'],
  ['David Chen', '1200 Summit Avenue', 'Prefers Saturday mornings.'],
  ['Grace Whitaker', '312 Bluebonnet Way', 'Two golden retrievers. Allow extra time for hair.'],
  ['Omar Haddad', '6621 Ridge Parkway', 'No dressing on the steering wheel or pedals.'],
  ['Lucy Brennan', '19 Mill Creek Drive', ''],
  ['Jamal Foster', '480 Station Street', 'Call before arriving. Water tap is beside the garage.'],
  ['Sofia Marchetti', '2750 Orchard Hill', 'Soft top: no pressure washer near the seams.'],
  ['Ben Kowalski', '88 Cedar Bend', ''],
  ['Nora Ellison', '1533 Willow Run', 'Leave the keys with the front desk.'],
  ['Hill Country Realty', '900 Commerce Plaza', 'Invoice monthly, to the attention of Accounts.'],
] as const;

// prettier-ignore
const vehicleRows = [
  // client name, year, make, model, color, plate, sizeId
  ['Priya Raman', 2023, 'Tesla', 'Model Y', 'Pearl white', 'RKD 4821', 'suv'],
  ['Marcus Bell', 2021, 'BMW', 'M340i', 'Blue', 'MBL 3400', 'car'],
  ['Marcus Bell', 2018, 'Jeep', 'Wrangler', 'Green', 'TRL 2290', 'suv'],
  ['Elena Vasquez', 2022, 'Toyota', 'Highlander', 'Silver', 'NVP 7753', 'suv'],
  ['Tom Okafor', 2020, 'Ford', 'F-150', 'Black', 'HWL 1508', 'truck'],
  ['Hannah Lindqvist', 2024, 'Porsche', 'Macan', 'Chalk', 'SVE 9114', 'suv'],
  ['David Chen', 2019, 'Honda', 'Accord', 'Gray', 'KTC 6032', 'car'],
  ['Grace Whitaker', 2021, 'Subaru', 'Outback', 'Forest green', 'GDN 2218', 'suv'],
  ['Omar Haddad', 2022, 'Audi', 'A6', 'Black', 'PLM 5567', 'car'],
  ['Lucy Brennan', 2017, 'Mazda', 'CX-5', 'Red', 'BRN 8840', 'suv'],
  ['Jamal Foster', 2023, 'Ram', '1500', 'White', 'JFT 3176', 'truck'],
  ['Sofia Marchetti', 2016, 'Mazda', 'MX-5', 'Red', 'MRC 1989', 'car'],
  ['Ben Kowalski', 2020, 'Honda', 'Odyssey', 'Blue', 'DXW 4405', 'van'],
  ['Nora Ellison', 2024, 'Lexus', 'RX 350', 'Champagne', 'LSN 7021', 'suv'],
  ['Hill Country Realty', 2022, 'Chevrolet', 'Tahoe', 'Black', 'HCR 0001', 'suv'],
  ['Hill Country Realty', 2023, 'Toyota', 'Camry', 'White', 'HCR 0002', 'car'],
] as const;

export default async function loadClients(demo: DemoShop): Promise<void> {
  const api = getSetupApi(demo);
  await Promise.all(
    clientRows.map(async ([name, street, preferences], index) => {
      const client = await api.post<Schemas['Client']>('/clients', {
        name,
        email: `${name.toLowerCase().replaceAll(' ', '.')}@mail.example`,
        phone: `(512) 555-0${110 + index * 6}`,
        address: `${street}, Austin, TX`,
        preferences,
      });
      const ownRows = vehicleRows.filter(([clientName]) => clientName === name);
      for (const [, year, make, model, color, plate, sizeId] of ownRows) {
        await api.post('/vehicles', {
          clientId: client.id,
          year,
          make,
          model,
          color,
          plate,
          sizeId,
        });
      }
    }),
  );
}
