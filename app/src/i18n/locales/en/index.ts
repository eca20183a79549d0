// One line for each area. A key is the area and a path within it: t('common.back').
export { common } from './common';
export { connection } from './connection';
export { form } from './form';
export { meet } from './meet';
export { results } from './results';
export { scores } from './scores';
export { settings } from './settings';
export { multi } from './multi';
export { race } from './race';
export { schoolFilter } from './schoolFilter';
export { reports } from './reports';
export { schools } from './schools';
export { schedule } from './schedule';
export { finding } from './finding';
