import type { Diagnosis, Question, SymptomGroup } from '../types';

const CRACK: Diagnosis = {
  title: 'Something may be cracked',
  hazard: 'crack',
  steps: [
    'Mark both ends of the line and photograph it. Do not test it by riding.',
    'Have a shop or the maker inspect it. Carbon can be damaged under paint that looks whole.',
    'A cracked bar, stem, fork or crank must be replaced. Ask the frame’s maker about warranty.',
  ],
  otherParts: ['Frame and fork', 'Handlebar and stem', 'Cranks'],
};

const CREAK: Question = {
  question: 'Can you see a crack, a ripple or a soft spot on the frame or the cranks?',
  hint: 'Wash the bike and use a bright light. Look closely at welds and wherever tubes meet.',
  yes: CRACK,
  no: {
    question: 'Does the noise stop when you pedal standing up?',
    yes: {
      title: 'The saddle or seatpost is creaking',
      steps: [
        'Clean the saddle rails, their clamp, the post and the inside of the seat tube.',
        'Refit the post with grease, or with carbon paste if either part is carbon, and tighten to the marked torque.',
      ],
      otherParts: ['Saddle rails and clamp', 'Seatpost'],
    },
    no: {
      question: 'Does it also creak when you bounce the rear suspension without pedaling?',
      requires: 'shock',
      yes: {
        title: 'A pivot or shock mount is dry or loose',
        steps: [
          'Check each pivot and shock bolt against the frame maker’s torque chart before you ride again.',
          'Lift the saddle gently with a finger on each joint to feel for play.',
          'Clean and grease the hardware, and replace bearings or bushings that are rough or loose.',
        ],
        otherParts: ['Pivot bolts and bearings', 'Shock bushings'],
      },
      no: {
        question: 'Is there play or roughness when you rock and turn the cranks with the chain off?',
        yes: {
          title: 'A crank is loose or the bottom bracket is worn',
          hazard: 'failure',
          steps: [
            'Remove the cranks, clean and grease the spindle, and refit them with the maker’s preload and torque.',
            'Replace the bottom bracket if its bearings feel rough or the play remains.',
          ],
          otherParts: ['Cranks', 'Bottom bracket'],
        },
        no: {
          title: 'A threaded joint or the chain is dry',
          steps: [
            'Clean and oil the chain.',
            'Clean, grease and tighten the pedals. The left pedal has a reverse thread.',
            'Do the same for the chainring bolts, rear axle and cassette, one at a time, with a short test after each.',
          ],
          trackedParts: ['chain', 'cassette'],
          otherParts: ['Pedals', 'Chainring bolts', 'Rear axle'],
        },
      },
    },
  },
};

const FRONT_KNOCK: Question = {
  question: 'Can you see a crack or crash damage on the bar, stem, fork or head tube?',
  yes: CRACK,
  no: {
    question: 'Does the front wheel move sideways in the fork when you push its rim?',
    yes: {
      title: 'The front axle or hub is loose',
      hazard: 'steering',
      steps: [
        'Seat the wheel fully and tighten its axle as the fork’s maker describes.',
        'If the play remains, have the hub’s bearings adjusted or replaced, and the spokes checked.',
      ],
      otherParts: ['Front axle', 'Hub bearings'],
    },
    no: {
      question: 'Can you feel play at the headset when you rock the bike with the front brake on?',
      hint: 'Turn the bar to one side, and rest a finger across the gap under the stem’s spacers.',
      yes: {
        title: 'The headset is loose',
        hazard: 'steering',
        steps: [
          'Loosen the stem’s side bolts, then tighten the top cap until the play is gone and the bar still turns freely.',
          'Line the stem up and tighten its side bolts to the marked torque.',
          'If the play comes back or the steering feels notchy, have the bearings and the steerer inspected.',
        ],
        otherParts: ['Headset bearings', 'Stem bolts'],
        otherSettings: ['Headset preload'],
      },
      no: {
        question: 'Can you feel a clear knock where the stanchions enter the fork’s lower legs?',
        requires: 'fork',
        yes: {
          title: 'The fork’s bushings are worn',
          hazard: 'steering',
          steps: [
            'Look for rub marks on the stanchions.',
            'Have a suspension shop measure the play, and replace the bushings along with a lower service.',
          ],
          trackedParts: ['forkLowerService'],
          otherParts: ['Fork bushings', 'Stanchions'],
        },
        no: {
          title: 'The bar, stem or front brake may be loose',
          hazard: 'steering',
          steps: [
            'Check the stem, faceplate, caliper and rotor bolts with a torque wrench.',
            'If the noise remains, have a shop take the fork out and inspect its steerer and crown.',
          ],
          otherParts: ['Handlebar and stem', 'Caliper and rotor bolts', 'Steerer and crown'],
        },
      },
    },
  },
};

export const NOISE_SYMPTOMS: SymptomGroup = {
  title: 'Noises',
  symptoms: [
    { title: 'Creak when pedaling', tree: CREAK },
    { title: 'Knock or play in the steering', tree: FRONT_KNOCK },
  ],
};
