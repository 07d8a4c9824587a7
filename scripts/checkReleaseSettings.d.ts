export function checkReleaseSettings(settings?: NodeJS.ProcessEnv): void;
