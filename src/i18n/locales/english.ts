import capture from './additions/capture.json';
import editors from './additions/editors.json';
import home from './additions/home.json';
import native from './additions/native.json';
import preview from './additions/preview.json';
import base from './en.json';

const mergeMessages = (target: object, source: object): object => ({
  ...target,
  ...Object.fromEntries(
    Object.entries(source).map(([key, value]) => {
      const existing: unknown = target[key as keyof object];
      return typeof value === 'object' && typeof existing === 'object'
        ? [key, mergeMessages(existing ?? {}, value)]
        : [key, value];
    }),
  ),
});

/** The English messages, with the additions that await translation. */
export const enMessages = [
  base,
  capture,
  editors,
  home,
  native,
  preview,
].reduce(mergeMessages, {}) as typeof base &
  typeof capture &
  typeof editors &
  typeof home &
  typeof native &
  typeof preview;
