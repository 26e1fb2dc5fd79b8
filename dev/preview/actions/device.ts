import {defineAction} from '../defineAction';

export const readClipboard = defineAction('readClipboard', context =>
  context.services.clipboard.getText(),
);
