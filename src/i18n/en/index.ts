import albums from './albums.json';
import backup from './backup.json';
import boards from './boards.json';
import common from './common.json';
import core from './core.json';
import drawing from './drawing.json';
import editor from './editor.json';
import files from './files.json';
import library from './library.json';
import lock from './lock.json';
import music from './music.json';
import notes from './notes.json';
import permissions from './permissions.json';
import purchase from './purchase.json';
import recordings from './recordings.json';
import seal from './seal.json';
import settings from './settings.json';
import sketches from './sketches.json';
import storyboards from './storyboards.json';
import sync from './sync.json';
import tables from './tables.json';
import workouts from './workouts.json';

export const en = {
  albums,
  backup,
  boards,
  common,
  core,
  drawing,
  editor,
  files,
  library,
  lock,
  music,
  notes,
  permissions,
  purchase,
  recordings,
  seal,
  settings,
  sketches,
  storyboards,
  sync,
  tables,
  workouts,
};
