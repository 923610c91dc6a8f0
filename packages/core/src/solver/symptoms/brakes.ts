import type { Diagnosis, Question, SymptomGroup } from '../types';

const WORN_PADS: Diagnosis = {
  title: 'The brake pads are worn out',
  hazard: 'brakes',
  steps: [
    'Replace both pads of that brake.',
    'Check the rotor against the minimum thickness marked on it. With rim brakes, check the rim’s wear marks.',
    'Bed new disc pads in with about 20 firm slowdowns on flat ground, away from traffic.',
  ],
  trackedParts: ['brakePads'],
  otherParts: ['Rotor or rim'],
};

const CONTAMINATED_PADS: Diagnosis = {
  title: 'The pads are contaminated or glazed',
  hazard: 'brakes',
  steps: [
    'Clean the rotor or rim with isopropyl alcohol and a fresh cloth.',
    'Sand shiny pads lightly on a flat surface. Replace pads that have had oil on them, and find where it came from.',
    'Bed the pads in again on flat ground, away from traffic.',
  ],
  trackedParts: ['brakePads'],
  otherParts: ['Rotor or rim'],
};

const WEAK_BRAKE: Question = {
  question: 'Is there fluid on the lever, the hose or the caliper?',
  yes: {
    title: 'The brake is leaking',
    hazard: 'brakes',
    steps: [
      'Have the leaking hose, fitting or seal replaced and the brake bled. Topping up the fluid is not a repair.',
      'Replace the pads and clean the rotor if fluid has reached them.',
    ],
    trackedParts: ['brakePads'],
    otherParts: ['Brake hose and fittings', 'Caliper and lever seals'],
  },
  no: {
    question: 'Are the pads worn to their limit?',
    hint: 'Look for at least 1 mm of material on disc pads, and for visible grooves on rim pads.',
    yes: WORN_PADS,
    no: {
      question: 'Does the lever feel soft, or pull close to the bar?',
      yes: {
        question: 'Is the brake hydraulic?',
        hint: 'A hydraulic brake has a sealed hose, with no bare cable at the caliper.',
        yes: {
          title: 'There is air in the brake',
          hazard: 'brakes',
          steps: [
            'Bleed the brake with the fluid that its maker names. DOT fluid and mineral oil must never be swapped.',
            'Squeeze the lever hard for 30 seconds. If it sinks, a seal has failed, and the brake needs a shop.',
          ],
          otherParts: ['Brake fluid', 'Caliper and lever seals'],
        },
        no: {
          title: 'The brake cable is slack or damaged',
          hazard: 'brakes',
          steps: [
            'Replace the cable if any strand is broken, and the housing if it is split or kinked.',
            'Move the pads closer with their adjusters, take up the slack, and tighten the cable’s clamp bolt.',
          ],
          otherParts: ['Brake cable and housing'],
          otherSettings: ['Pad clearance'],
        },
      },
      no: CONTAMINATED_PADS,
    },
  },
};

const NOISY_BRAKE: Question = {
  question: 'Is it a grinding sound, like metal on metal?',
  yes: WORN_PADS,
  no: {
    question: 'Does it rub when you spin the wheel without braking?',
    yes: {
      question: 'Does it rub just once in each turn of the wheel?',
      yes: {
        title: 'The rotor or rim is out of true',
        hazard: 'brakes',
        steps: [
          'Check that the rotor’s bolts or lockring are tight. Keep your fingers clear while it spins.',
          'Ease a small bend back with a truing fork. Replace a creased rotor, and have a wobbling rim trued.',
        ],
        otherParts: ['Rotor or rim'],
      },
      no: {
        title: 'The caliper is off center',
        hazard: 'brakes',
        steps: [
          'Check that the wheel is fully seated and its axle is tight.',
          'Loosen the caliper’s bolts, hold the lever, and tighten them in turn to the maker’s torque.',
          'If one pad still does not pull back, its piston or pivot needs cleaning.',
        ],
        otherParts: ['Brake caliper', 'Axle'],
      },
    },
    no: {
      question: 'Does it still squeal once the brake is dry and warm?',
      yes: CONTAMINATED_PADS,
      no: {
        title: 'Water or a loose bolt is making the brake vibrate',
        hazard: 'brakes',
        steps: [
          'Tighten the caliper, adapter and rotor bolts to the maker’s torque.',
          'Test the brake at walking pace. If it has full power, a squeal that stops as it dries does no harm.',
        ],
        trackedParts: ['brakePads'],
        otherParts: ['Caliper and rotor bolts'],
      },
    },
  },
};

export const BRAKE_SYMPTOMS: SymptomGroup = {
  title: 'Brakes',
  symptoms: [
    { title: 'Brakes weak or spongy', tree: WEAK_BRAKE },
    { title: 'Brakes squeal or rub', tree: NOISY_BRAKE },
  ],
};
