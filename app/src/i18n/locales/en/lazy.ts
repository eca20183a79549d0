// The areas that only `screens/lazy.ts` shows. A first visit does not download them.
export { entry } from './entry';
export { files } from './files';
export { mvp } from './mvp';
export { myMeets } from './myMeets';
export { setup } from './setup';
export { share } from './share';
