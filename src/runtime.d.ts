// Globals of React Native and of its UI runtime that its own types leave out.
declare const performance: { now(): number };
declare function queueMicrotask(work: () => void): void;
