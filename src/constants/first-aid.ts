import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import BedSingle from 'lucide-react-native/icons/bed-single';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';

import type { Citation } from '@/dtos';

/** The emergency number of the whole EU. */
export const EMERGENCY_NUMBER = '112';

/** The signs on which to call `EMERGENCY_NUMBER` at once. */
export const EMERGENCY_SIGNS = [
  'They lose consciousness',
  'They can’t be woken',
  'They have trouble breathing',
  'They have a seizure',
];

/** Germany's poison centres and the states that each serves. */
export const POISON_CENTRES = [
  { city: 'Berlin', states: 'Berlin, Brandenburg', phoneNumber: '030 19240' },
  { city: 'Bonn', states: 'North Rhine-Westphalia', phoneNumber: '0228 19240' },
  {
    city: 'Erfurt',
    states: 'Mecklenburg-Western Pomerania, Saxony, Saxony-Anhalt, Thuringia',
    phoneNumber: '0361 730730',
  },
  { city: 'Freiburg', states: 'Baden-Württemberg', phoneNumber: '0761 19240' },
  {
    city: 'Göttingen',
    states: 'Bremen, Hamburg, Lower Saxony, Schleswig-Holstein',
    phoneNumber: '0551 19240',
  },
  { city: 'Mainz', states: 'Hesse, Rhineland-Palatinate, Saarland', phoneNumber: '06131 19240' },
  { city: 'Munich', states: 'Bavaria', phoneNumber: '089 19240' },
];

const OVERDOSE_SOURCE = {
  title: 'Südkurier: Das droht bei einer Überdosis',
  url: 'https://dz-news.suedkurier.de/region/kreis-konstanz/konstanz/das-droht-bei-einer-ueberdosis-und-so-koennen-sie-helfen;art372448,11634006',
};

const CALL_STEP = {
  title: 'Call 112',
  detail: 'Say what was taken. Medical staff must keep it confidential.',
};
const OBSERVATION_STEP = {
  title: 'Keep watching',
  detail: 'Call 112 if they pass out, have a seizure or have trouble breathing.',
};

/** What to do in one situation. */
interface FirstAidGuide {
  id: string;
  title: string;
  subtitle: string;
  icon: LucideIcon;
  isEmergency?: boolean;
  listsPoisonCentres?: boolean;
  /** Whether the guide calls for a vet rather than an ambulance. */
  isForAnimal?: boolean;
  steps: { title: string; detail: string }[];
  sources: Citation[];
}

/** The first-aid guides, most urgent first. They are bundled so that they open offline and signed out. */
export const FIRST_AID_GUIDES: FirstAidGuide[] = [
  {
    id: 'not-breathing',
    title: 'Not breathing normally',
    subtitle: 'An adult who won’t wake up',
    icon: HeartPulse,
    isEmergency: true,
    steps: [
      { title: 'Check their breathing', detail: 'Take no more than 10 seconds.' },
      CALL_STEP,
      {
        title: 'Push on the centre of the chest',
        detail: 'Press down 5 to 6 cm, 100 to 120 times a minute.',
      },
      { title: 'Don’t stop', detail: 'Keep going until help arrives.' },
    ],
    sources: [{ title: 'Ablauf Reanimation', url: 'https://drkbb.app/page/142' }],
  },
  {
    id: 'unconscious',
    title: 'Unconscious',
    subtitle: 'But breathing normally',
    icon: Moon,
    isEmergency: true,
    steps: [
      CALL_STEP,
      { title: 'Roll them onto their side', detail: 'Put them in the recovery position.' },
      { title: 'Keep them warm', detail: 'Give them nothing to eat or drink.' },
      {
        title: 'Keep checking their breathing',
        detail:
          'If it is no longer normal, push on the centre of the chest: 5 to 6 cm deep, 100 to 120 times a minute.',
      },
    ],
    sources: [
      { title: 'Know Drugs: emergencies', url: 'https://de.know-drugs.ch/infos/in-caso-di-emergenze/20' },
    ],
  },
  {
    id: 'seizure',
    title: 'Having a seizure',
    subtitle: 'Protect their head',
    icon: Zap,
    isEmergency: true,
    steps: [
      CALL_STEP,
      { title: 'Cushion their head', detail: 'Put something soft under it.' },
      { title: 'Don’t hold them down', detail: 'Stay with them until help arrives.' },
    ],
    sources: [OVERDOSE_SOURCE],
  },
  {
    id: 'child',
    title: 'A child swallowed some',
    subtitle: 'Even if you only suspect it',
    icon: Baby,
    isEmergency: true,
    listsPoisonCentres: true,
    steps: [
      { title: 'Any symptom: call 112', detail: 'Such as drowsiness, unsteadiness, confusion or vomiting.' },
      { title: 'No symptom: call a poison centre', detail: 'Call at once. The numbers are below.' },
      { title: 'Never make them vomit', detail: 'Don’t give them milk either.' },
      { title: 'Keep the packaging', detail: 'Have it with you when you call.' },
    ],
    sources: [
      {
        title: 'Helios: Richtig handeln bei Vergiftungen',
        url: 'https://www.helios-gesundheit.de/magazin/kinder-und-jugendmedizin/news/richtig-handeln-bei-vergiftungen/',
      },
    ],
  },
  {
    id: 'panic',
    title: 'Anxious or panicking',
    subtitle: 'Awake, but frightened',
    icon: Wind,
    steps: [
      { title: 'Stay with them', detail: 'Speak calmly and reassure them.' },
      { title: 'Find a quiet place', detail: 'Somewhere with fresh air.' },
      { title: 'Make them comfortable', detail: 'Loosen tight clothing and keep them warm.' },
      { title: 'Breathe together', detail: 'Slowly in, slowly out.' },
      OBSERVATION_STEP,
    ],
    sources: [{ title: 'drugcom: Drogennotfall', url: 'https://drugcom.de/beratung-finden/drogennotfall' }],
  },
  {
    id: 'faint',
    title: 'Pale or faint',
    subtitle: 'Awake, but unsteady',
    icon: BedSingle,
    steps: [
      { title: 'Lie them down', detail: 'Raise their legs.' },
      {
        title: 'A drink only if fully awake',
        detail: 'Water or something sweet. No alcohol and no caffeine.',
      },
      OBSERVATION_STEP,
    ],
    sources: [OVERDOSE_SOURCE],
  },
  {
    id: 'pet',
    title: 'A pet got at it',
    subtitle: 'Smoke can affect them too',
    icon: PawPrint,
    isForAnimal: true,
    steps: [
      { title: 'Call a vet at once', detail: 'Say what happened.' },
      {
        title: 'Describe what you see',
        detail: 'Signs include wobbling, lethargy, wide pupils, dribbling urine and trembling.',
      },
      { title: 'Lock the rest away', detail: 'Keep every product out of their reach.' },
    ],
    sources: [],
  },
];
