export * from './i18n.js';
export * from './look.js';
export * from './spacing.js';
