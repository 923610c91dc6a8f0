import type { Diagnosis, Question, SymptomGroup } from '../types';

const SAG_HINT =
  'Stand on the pedals in your riding kit, slide the O-ring down to the seal, then step off gently and measure the gap.';

const HARSH_FORK: Question = {
  question: 'Is the fork’s sag less than 15% of its travel?',
  hint: SAG_HINT,
  yes: {
    title: 'The spring is too firm',
    steps: [
      'If the lowers are due a service, do that first. Dry seals make the sag read too low.',
      'Let out 5 psi at a time until sag is 15 to 20%. A coil fork needs less preload or a softer spring.',
      'Compress the fork a few times after each change so that its air chambers equalize, then measure again.',
      'Less pressure slows the return, so you may want a click less rebound damping.',
    ],
    trackedParts: ['forkLowerService'],
    setupSettings: ['forkPsi', 'sagPct'],
  },
  no: {
    question: 'Does the fork stick, then give way, when you lean slowly on the bar?',
    hint: 'Try it with the lockout open and the front brake off.',
    yes: {
      title: 'The fork has too much friction',
      steps: [
        'Wipe the stanchions and seals clean, and look for scratches.',
        'Loosen the front axle and any pinch bolts, settle the wheel, and tighten them to the maker’s torque.',
        'If it still sticks, service the lowers with fresh bath oil, foam rings and wipers.',
      ],
      trackedParts: ['forkLowerService'],
      otherParts: ['Stanchions', 'Front axle'],
    },
    no: {
      question: 'Is the first bump fine, and each one after it harsher?',
      yes: {
        title: 'Rebound is too slow',
        steps: [
          'The fork is not recovering between hits. Turn rebound two clicks faster.',
          'Ride the same stretch again, and repeat until the fork stays high in its travel.',
          'Go back a click if the front wheel starts to bounce.',
        ],
        trackedParts: ['forkLowerService'],
        setupSettings: ['reboundClicks'],
      },
      no: {
        title: 'Compression or the front tire is too firm',
        steps: [
          'Open the lockout fully, then back off compression two clicks at a time.',
          'Try 1 to 2 psi less in the front tire, staying within the range on its sidewall.',
          'Change one thing at a time and ride the same stretch to compare.',
        ],
        trackedParts: ['forkLowerService'],
        setupSettings: ['compressionClicks'],
        otherSettings: ['Front tire pressure'],
      },
    },
  },
};

const DAMPER_FAULT: Diagnosis = {
  title: 'The damper needs a service',
  hazard: 'failure',
  steps: [
    'Have a suspension shop rebuild the damper and replace any leaking seals.',
    'Check whether oil has reached the front brake. If so, clean the rotor and replace the pads.',
  ],
  trackedParts: ['forkLowerService', 'brakePads'],
  otherParts: ['Fork damper'],
};

const DIVING_FORK: Question = {
  question: 'Is the fork’s sag more than 25% of its travel?',
  hint: SAG_HINT,
  yes: {
    question: 'Does it go soft again within a ride or two of pumping it up?',
    hint: 'Go by sag. Connecting a pump always makes the gauge read a little low.',
    yes: {
      title: 'The air spring is leaking',
      hazard: 'failure',
      steps: [
        'Dab soapy water on the valve and around the top cap, and watch for bubbles.',
        'If the valve leaks, let all the air out and fit a new valve core.',
        'With no bubbles, air is passing a seal inside. Have the air spring serviced.',
      ],
      otherParts: ['Valve core', 'Air spring seals'],
      setupSettings: ['forkPsi'],
    },
    no: {
      title: 'The spring is too soft',
      steps: [
        'Add 5 psi at a time until sag is 15 to 20%, staying under the fork’s maximum. A coil fork needs a firmer spring.',
        'More pressure speeds up the return, so add a click or two of rebound damping.',
      ],
      setupSettings: ['forkPsi', 'sagPct', 'reboundClicks'],
    },
  },
  no: {
    question: 'Is oil running down a leg, or has the compression dial stopped making any difference?',
    yes: DAMPER_FAULT,
    no: {
      question: 'Does it mostly happen under braking or on steep ground?',
      yes: {
        title: 'The fork needs more support',
        steps: [
          'Add low-speed compression two clicks at a time.',
          'If that makes it harsh, go back and add 3 to 5 psi instead.',
        ],
        setupSettings: ['compressionClicks', 'forkPsi'],
      },
      no: {
        title: 'The spring needs more ramp-up',
        steps: [
          'Using all the travel on the biggest hit of a ride is normal. Frequent hard bottom-outs are not.',
          'Add one volume spacer, up to the number that the maker allows. Let all the air out before you undo the top cap.',
          'Set the sag again afterward.',
        ],
        setupSettings: ['sagPct'],
        otherSettings: ['Volume spacers'],
      },
    },
  },
};

export const FORK_SYMPTOMS: SymptomGroup = {
  title: 'Fork',
  requires: 'fork',
  symptoms: [
    { title: 'Fork harsh on small bumps', tree: HARSH_FORK },
    { title: 'Fork dives or bottoms out', tree: DIVING_FORK },
  ],
};
