import { about } from './about';
import { cards } from './cards';
import { common } from './common';
import { dates } from './dates';
import { dreams } from './dreams';
import { home } from './home';
import { journal } from './journal';
import { night } from './night';
import { notes } from './notes';
import { quran } from './quran';
import { settings } from './settings';
import { symbols } from './symbols';

export const sections = { about, cards, common, dates, dreams, home, journal, night, notes, quran, settings, symbols };
