import { account } from './account';
import { agenda } from './agenda';
import { chat } from './chat';
import { comments } from './comments';
import { common } from './common';
import { deadline } from './deadline';
import { errors } from './errors';
import { lists } from './lists';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { people } from './people';
import { sync } from './sync';
import { tasks } from './tasks';

export const en = {
  account,
  agenda,
  chat,
  comments,
  common,
  deadline,
  errors,
  lists,
  moderation,
  notifications,
  people,
  sync,
  tasks,
};
