export interface KitSop {
  title: string;
  category: string;
  steps: [minutes: number, text: string][];
}

export const KIT_SOPS = {
  maintenanceWash: {
    title: 'Maintenance wash',
    category: 'Exterior',
    steps: [
      [3, 'Walk around the vehicle and photograph any damage. Park in shade, on cool paint.'],
      [10, 'Clean the wheels, tires and arches first, with brushes that never touch paint.'],
      [5, 'Cover the dry vehicle in foam from the bottom up. Do not let it dry.'],
      [4, 'Rinse from the roof down, flushing mirrors, trim gaps and the fuel door.'],
      [10, 'Wash one panel at a time, top down. Rinse the mitt in the second bucket each time.'],
      [3, 'Rinse until no suds run from the seams.'],
      [6, 'Dry with a clean towel. Blow out mirrors and badges, then wipe the door jambs.'],
      [4, 'Clean the outside glass and dress the tires. Keep dressing off the tread.'],
    ],
  },
  wheels: {
    title: 'Wheel and tire deep clean',
    category: 'Exterior',
    steps: [
      [2, 'Check that the brakes are cool. On bare or anodized metal, use shampoo only.'],
      [4, 'Rinse the wheels and arches. Finish each wheel before you spray the next.'],
      [8, 'Scrub the tires and arches with all purpose cleaner until the foam stays white.'],
      [14, 'Spray wheel cleaner. Brush the barrel, then the face, then around the lug nuts.'],
      [3, 'Rinse well, roll the vehicle half a wheel turn, and clean what was hidden.'],
      [4, 'Dry everything. Dress the sidewalls thinly and wipe off the excess.'],
    ],
  },
  decontamination: {
    title: 'Paint decontamination',
    category: 'Exterior',
    steps: [
      [2, 'Start on a washed vehicle. Feel the paint through a plastic bag to find rough areas.'],
      [6, 'With gloves and airflow, spray iron remover on cool paint. Wait 3 to 5 minutes.'],
      [4, 'Rinse completely before the iron remover dries.'],
      [8, 'Soften tar with tar remover and lift it with a towel. Keep it off bare plastic.'],
      [25, 'Clay each panel in straight lines on plenty of lubricant. Discard dropped clay.'],
      [8, 'Rinse and dry, then repeat the bag test. The paint should feel like glass.'],
      [7, 'Protect the bare paint with spray sealant, unless polishing comes next.'],
    ],
  },
  engineBay: {
    title: 'Engine bay clean',
    category: 'Exterior',
    steps: [
      [3, 'Let the engine cool. Photograph leaks and damaged wiring for the client.'],
      [4, 'Cover the alternator, fuse box and intake. Keep water off orange high-voltage parts.'],
      [3, 'Vacuum leaves and grit from the cowl and corners.'],
      [10, 'Spray degreaser a section at a time and work it in with a soft brush.'],
      [3, 'Rinse at low pressure, never straight at connectors.'],
      [5, 'Blow dry and remove every cover. Dress the plastics, but not belts or pulleys.'],
      [2, 'Run the engine and check that no warning light comes on.'],
    ],
  },
  headlights: {
    title: 'Headlight restoration',
    category: 'Exterior',
    steps: [
      [3, 'Check that the haze is on the outside. Sanding will not fix moisture or cracks.'],
      [7, 'Wash the lenses and mask the paint around them with two layers of tape.'],
      [12, 'Wet sand with 1000 grit until the yellow is gone and the haze is even.'],
      [15, 'Sand with 2000, then 3000 grit, changing direction to see the old marks go.'],
      [13, 'Compound, then polish until clear. Keep the pad moving so the lens stays cool.'],
      [10, 'Clean with panel wipe and apply a UV coating. A bare lens yellows within months.'],
    ],
  },
  interior: {
    title: 'Interior detail',
    category: 'Interior',
    steps: [
      [5, 'Put the client’s belongings in a labeled bag. Note the seat positions.'],
      [10, 'Take out the mats. Blow dust from vents, seams and seat rails.'],
      [20, 'Vacuum from the top down, with the seats moved fully forward and back.'],
      [25, 'Scrub the mats and spot clean the carpet. Leave the mats out to dry.'],
      [25, 'Clean the dash, console and doors. Spray the towel, never screens or switches.'],
      [20, 'Clean the seats and belts. Test the cleaner on a hidden spot first.'],
      [10, 'Clean the inside glass last, with one towel to wipe and one to buff.'],
      [5, 'Refit the mats and restore the seats. Never dress pedals or the steering wheel.'],
    ],
  },
  extraction: {
    title: 'Carpet and seat extraction',
    category: 'Interior',
    steps: [
      [12, 'Brush and vacuum out all dry soil and pet hair. Wet soil is harder to remove.'],
      [3, 'Test the cleaner on a hidden spot and check a white towel for dye.'],
      [10, 'Treat each stain from its edge inward. Blot, do not rub.'],
      [12, 'Mist cleaner on one area at a time and brush it in. Keep seat electronics dry.'],
      [18, 'Extract with clean water until it comes back clear. End with two dry passes.'],
      [5, 'Brush the pile one way and run a fan with the doors open until dry.'],
    ],
  },
  leather: {
    title: 'Leather clean and condition',
    category: 'Interior',
    steps: [
      [3, 'Put a drop of water on a hidden spot. If it soaks in, stop: the leather is uncoated.'],
      [6, 'Vacuum the seams and perforations with a soft nozzle.'],
      [20, 'Work cleaner over one panel at a time with a soft brush. Go lightly on bolsters.'],
      [6, 'Wipe with a damp towel, then dry. Clean leather looks matte.'],
      [10, 'Spread a thin coat of conditioner, let it absorb, and buff until it is not slick.'],
    ],
  },
  polish: {
    title: 'One-step paint polish',
    category: 'Paint',
    steps: [
      [45, 'Wash, decontaminate and dry the paint.'],
      [15, 'Inspect under a strong light. Measure paint depth and mark thin or repainted panels.'],
      [15, 'Mask rubber, textured trim and sharp edges.'],
      [15, 'Polish a test spot with the mildest pad. Step up to compound only if needed.'],
      [120, 'Polish small sections in slow, overlapping passes. Clean the pad after each one.'],
      [15, 'Clean each panel with panel wipe and inspect again. Oils can hide scratches.'],
      [15, 'Remove the tape, clear dust from the seams and apply spray sealant.'],
    ],
  },
  coating: {
    title: 'Ceramic coating',
    category: 'Paint',
    steps: [
      [75, 'Wash, remove iron and tar, and clay. Blow all water out of the seams.'],
      [240, 'Polish until you are happy with the finish. The coating locks in what is under it.'],
      [25, 'Degrease every panel with panel wipe. From here on, touch the paint only in gloves.'],
      [5, 'Check temperature and humidity against the label. Ventilate and wear a respirator.'],
      [90, 'Coat one small section in a crosshatch. When it flashes, level it with two towels.'],
      [30, 'Search every panel for high spots from several angles, and level them now.'],
      [15, 'Keep it dry for at least 4 hours. Give aftercare advice and book a yearly check.'],
    ],
  },
} satisfies Record<string, KitSop>;
