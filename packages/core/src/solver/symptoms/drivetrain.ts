import type { Diagnosis, Question, SymptomGroup } from '../types';

const BAD_INDEXING: Diagnosis = {
  title: 'The gears need indexing',
  steps: [
    'Check that the rear axle and the derailleur’s mounting bolt are tight.',
    'If shifts to larger cogs are slow, turn the barrel adjuster out a quarter turn at a time. For smaller cogs, turn it in. Electronic gears have a trim mode for this.',
    'Set the gap between the upper pulley and the largest cog as the maker describes.',
    'If no setting works in every gear, check the chain for wear and the hanger for a bend.',
  ],
  trackedParts: ['chain'],
  otherParts: ['Rear derailleur'],
  otherSettings: ['Cable tension', 'B-screw gap'],
};

const SKIPPING_CHAIN: Question = {
  question: 'Does it skip mainly when you pedal hard?',
  yes: {
    question: 'Does a chain checker show the chain as worn?',
    hint: 'The usual limit is 0.5% for 11 or more speeds, and 0.75% for fewer. Your chain’s maker may give its own.',
    yes: {
      title: 'The chain is worn',
      steps: [
        'Fit a new chain, sized as the derailleur’s maker describes. Until then, do not sprint or pedal standing.',
        'Try it seated in your most used gears. If the new chain skips there, the cassette is worn too.',
      ],
      trackedParts: ['chain', 'cassette'],
    },
    no: {
      question: 'Does it skip in only a few of the gears?',
      yes: {
        title: 'The cassette is worn',
        steps: [
          'Look for burred or bent teeth on the cogs that skip.',
          'Replace the cassette, and fit a new chain with it so that they wear together.',
        ],
        trackedParts: ['cassette', 'chain'],
      },
      no: {
        title: 'The chainring or the freehub is slipping',
        hazard: 'failure',
        steps: [
          'If the chainring’s teeth are hooked or pointed, replace it along with the chain.',
          'If the cranks lurch with a bang while the chain stays seated, the freehub is slipping. Clean it, and replace worn pawls, springs or ratchets.',
        ],
        trackedParts: ['chain'],
        otherParts: ['Chainring', 'Freehub'],
      },
    },
  },
  no: {
    question: 'Does the derailleur twitch at the same link each time you backpedal slowly?',
    yes: {
      title: 'A chain link is stiff or damaged',
      hazard: 'failure',
      steps: [
        'Look closely at that link. Replace the chain if a plate is bent, split or lifting off its pin.',
        'If it is only stiff, clean it, oil it and work it until it pivots freely.',
      ],
      trackedParts: ['chain'],
    },
    no: BAD_INDEXING,
  },
};

const POOR_SHIFTING: Question = {
  question: 'Did it start after a knock, or is it right at only one end of the cassette?',
  yes: {
    title: 'The hanger or derailleur is probably bent',
    steps: [
      'Stay out of the largest cog, where a bent derailleur can catch the spokes.',
      'Look from behind: both pulleys should hang straight below the cog.',
      'Have the hanger aligned with a gauge or replace it, then set the limit screws and indexing again.',
    ],
    otherParts: ['Derailleur hanger', 'Rear derailleur'],
    otherSettings: ['Limit screws'],
  },
  no: {
    question: 'Does the shifter feel heavy or gritty?',
    yes: {
      title: 'The shift cable is dragging',
      steps: [
        'Look for kinked housing, and for frayed strands at the shifter and the derailleur.',
        'Replace the cable and housing together, then index the gears.',
      ],
      otherParts: ['Shift cable and housing'],
    },
    no: {
      question: 'Is the chain dry, caked in dirt, or past its wear limit?',
      yes: {
        title: 'The chain needs attention',
        steps: [
          'Degrease the chain, cassette and pulleys, and let them dry.',
          'Replace the chain if a checker shows it as worn. Otherwise oil each roller and wipe off the excess.',
        ],
        trackedParts: ['chain', 'cassette'],
      },
      no: BAD_INDEXING,
    },
  },
};

export const DRIVETRAIN_SYMPTOMS: SymptomGroup = {
  title: 'Drivetrain',
  symptoms: [
    { title: 'Chain skipping', tree: SKIPPING_CHAIN },
    { title: 'Slow or noisy shifting', tree: POOR_SHIFTING },
  ],
};
