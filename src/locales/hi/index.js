import common from './common.json';
import explorer from './explorer.json';
import glossary from './glossary.json';
import home from './home.json';
import lessonCards from './lessonCards.json';
import lessons from './lessons.json';
import music from './music.json';
import playback from './playback.json';
import practice from './practice.json';
import presets from './presets.json';
import settings from './settings.json';
import storage from './storage.json';
import trainer from './trainer.json';

export const hi = {
  common,
  explorer,
  glossary,
  home,
  lessonCards,
  lessons,
  music,
  playback,
  practice,
  presets,
  settings,
  storage,
  trainer,
};
