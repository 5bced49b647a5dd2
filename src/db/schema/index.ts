export * from './editable';
export * from './local';
export * from './purchases';
