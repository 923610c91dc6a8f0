import type { Question, SymptomGroup } from '../types';

const SAG_HINT =
  'Sit on the bike in your riding kit with the shock open, slide the O-ring to the seal, then step off gently and measure.';

const BOTTOMING_SHOCK: Question = {
  question: 'Does the shock stay partly compressed when you lift the bike?',
  yes: {
    title: 'The shock is stuck down',
    hazard: 'failure',
    steps: [
      'Do not open the air can. Trapped air can throw it off with force, even with the valve emptied.',
      'Take the shock to a suspension shop, and tell them that it is stuck down.',
    ],
    trackedParts: ['shockAirCan'],
  },
  no: {
    question: 'Is the sag more than a third of the shock’s stroke?',
    hint: SAG_HINT,
    yes: {
      question: 'Does it go soft again within a ride or two of pumping it up?',
      yes: {
        title: 'The shock is losing air',
        hazard: 'failure',
        steps: [
          'Dab soapy water on the valve and both ends of the air can, and watch for bubbles.',
          'If the valve leaks, let the air out slowly and fit a new valve core. Otherwise the air can needs new seals.',
        ],
        trackedParts: ['shockAirCan'],
        otherParts: ['Valve core'],
        setupSettings: ['shockPsi'],
      },
      no: {
        title: 'The shock’s spring is too soft',
        steps: [
          'Add 10 psi at a time until sag is 25 to 30%, or what the frame maker asks for. Stay under the shock’s maximum.',
          'Compress the shock a few times after each change, then measure again. A coil shock needs a firmer spring.',
          'Add a click of rebound damping to match the firmer spring.',
        ],
        setupSettings: ['shockPsi', 'sagPct', 'reboundClicks'],
      },
    },
    no: {
      title: 'The shock needs more ramp-up',
      steps: [
        'Add compression two clicks at a time. Use the high-speed dial if there is one.',
        'If it still bottoms out often, fit the next larger volume spacer that the maker allows. Let all the air out first.',
      ],
      setupSettings: ['compressionClicks'],
      otherSettings: ['Volume spacers'],
    },
  },
};

const BUCKING_SHOCK: Question = {
  question: 'Is the shock leaking oil, or has the rebound dial stopped making any difference?',
  hint: 'A thin ring of oil on the shaft is normal. Drips and a loud squelch are not.',
  yes: {
    title: 'The shock has lost its damping',
    hazard: 'failure',
    steps: [
      'Have a suspension shop rebuild the damper. It holds gas at high pressure, so it is not a home job.',
      'Ask for the air can to be serviced at the same time.',
    ],
    trackedParts: ['shockAirCan'],
    otherParts: ['Shock damper'],
  },
  no: {
    question: 'Does the rear bounce more than once when you roll off a curb seated?',
    yes: {
      title: 'Rebound is too fast',
      steps: [
        'Turn rebound slower one click at a time, and repeat the curb test.',
        'Stop when the bike rises once and settles.',
      ],
      setupSettings: ['reboundClicks'],
    },
    no: {
      question: 'Is the sag less than a quarter of the shock’s stroke?',
      hint: SAG_HINT,
      yes: {
        title: 'The shock’s spring is too firm',
        steps: [
          'Let out 10 psi at a time until sag is 25 to 30%, or what the frame maker asks for.',
          'Compress the shock a few times after each change, then measure again. A coil shock needs a softer spring.',
        ],
        setupSettings: ['shockPsi', 'sagPct'],
      },
      no: {
        title: 'The rear end cannot move freely',
        steps: [
          'Open the climb switch, then try rebound two clicks faster so that the shock recovers between hits.',
          'Next, back off compression two clicks.',
          'If it still feels sticky, service the air can and check that each pivot bearing turns smoothly.',
        ],
        trackedParts: ['shockAirCan'],
        otherParts: ['Pivot bearings'],
        setupSettings: ['reboundClicks', 'compressionClicks'],
      },
    },
  },
};

export const SHOCK_SYMPTOMS: SymptomGroup = {
  title: 'Shock',
  requires: 'shock',
  symptoms: [
    { title: 'Shock sits low or bottoms out', tree: BOTTOMING_SHOCK },
    { title: 'Rear end bucks or feels harsh', tree: BUCKING_SHOCK },
  ],
};
