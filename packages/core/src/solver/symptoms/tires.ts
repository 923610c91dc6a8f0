import type { Question, SymptomGroup } from '../types';

const LEAKING_TIRE: Question = {
  question: 'Does the tire have a bulge, a deep cut or threads showing?',
  yes: {
    title: 'The tire’s casing is damaged',
    hazard: 'failure',
    steps: [
      'Let the air out and replace the tire. A boot inside the casing is only for getting home.',
      'Check the rim for dents at the same spot.',
    ],
    trackedParts: ['tires'],
    otherParts: ['Rim'],
  },
  no: {
    question: 'Is the tire set up tubeless?',
    yes: {
      question: 'Does soapy water bubble at the valve or at the spoke holes?',
      yes: {
        title: 'The valve or the rim tape is leaking',
        steps: [
          'Clean or replace the valve core, and tighten the valve’s nut by hand.',
          'If air still escapes there or at the spokes, clean and dry the rim and tape it again.',
        ],
        otherParts: ['Tubeless valve', 'Rim tape'],
      },
      no: {
        title: 'The sealant has probably dried out',
        steps: [
          'Add fresh sealant, then spin and shake the wheel to coat both sidewalls.',
          'Plug any hole that keeps weeping.',
          'Check the sealant every two to three months, and more often in hot weather.',
        ],
        trackedParts: ['tires'],
        otherParts: ['Sealant'],
      },
    },
    no: {
      title: 'The tube has a slow puncture',
      steps: [
        'Inflate the tube and hold it under water to find the hole, then patch or replace it.',
        'Check the same spot in the tire for a thorn or glass, and check that the rim tape covers every spoke hole.',
        'Two slits side by side are a pinch flat: ride with a little more pressure.',
      ],
      trackedParts: ['tires'],
      otherParts: ['Inner tube', 'Rim tape'],
      otherSettings: ['Tire pressure'],
    },
  },
};

const POOR_GRIP: Question = {
  question: 'Is the tread worn flat, or are the side knobs rounded or torn?',
  yes: {
    title: 'The tires are worn',
    steps: [
      'Replace the worn tire, and keep the one with more grip on the front.',
      'Fit it with the arrow on the sidewall pointing the way that the wheel turns.',
    ],
    trackedParts: ['tires'],
  },
  no: {
    question: 'Does the tire squirm in turns, burp air, or let the rim hit rocks?',
    yes: {
      title: 'Tire pressure is too low',
      steps: [
        'Add 2 psi at a time until the tire holds its shape. Stay under the limits of both the tire and the rim.',
        'If it then feels too hard, a stronger casing or an insert gives support at a lower pressure.',
      ],
      otherSettings: ['Tire pressure'],
    },
    no: {
      question: 'Does the front wheel skip or bounce through bumpy turns?',
      requires: 'fork',
      yes: {
        title: 'The fork is not following the ground',
        steps: [
          'Set the fork’s sag to 15 to 20%, and rebound to the maker’s figure for that pressure.',
          'If the wheel bounces, go a click slower. If the fork sinks lower with each bump, go a click faster.',
        ],
        trackedParts: ['forkLowerService'],
        setupSettings: ['forkPsi', 'sagPct', 'reboundClicks'],
      },
      no: {
        title: 'Tire pressure may be too high',
        steps: [
          'Let out 1 to 2 psi at a time, staying above the minimum on the sidewall, and ride the same turns again.',
          'Go back up as soon as the tire squirms. Use the same gauge every time.',
        ],
        otherSettings: ['Tire pressure'],
      },
    },
  },
};

export const TIRE_SYMPTOMS: SymptomGroup = {
  title: 'Tires',
  symptoms: [
    { title: 'Tire keeps losing air', tree: LEAKING_TIRE },
    { title: 'Poor grip in turns', tree: POOR_GRIP },
  ],
};
