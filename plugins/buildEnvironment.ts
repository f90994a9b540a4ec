type Environment = Record<string, string | undefined>;

/** Expo sets NODE_ENV to production for `expo export` and for the bundle of every native release build. */
function isReleaseBuild({ NODE_ENV, EAS_BUILD_PROFILE }: Environment): boolean {
  return (
    NODE_ENV === 'production' ||
    (EAS_BUILD_PROFILE !== undefined && !EAS_BUILD_PROFILE.startsWith('development'))
  );
}

function findApiUrlProblem(apiUrl: string | undefined): string | null {
  if (!apiUrl?.trim()) {
    return 'EXPO_PUBLIC_API_URL is not set';
  }
  const isHttpsUrl = /^https:\/\/\S+$/.test(apiUrl) && URL.canParse(apiUrl);
  return isHttpsUrl ? null : `EXPO_PUBLIC_API_URL must be an https:// URL, received "${apiUrl}"`;
}

/** Throws, naming each missing or invalid variable, when `environment` is that of a release build. */
export function validateBuildEnvironment(environment: Environment): void {
  if (!isReleaseBuild(environment)) {
    return;
  }
  const problems = [
    findApiUrlProblem(environment.EXPO_PUBLIC_API_URL),
    environment.GOOGLE_MAPS_API_KEY?.trim() ? null : 'GOOGLE_MAPS_API_KEY is not set',
  ].filter((problem) => problem !== null);
  if (problems.length > 0) {
    throw new Error(`Invalid environment for a release build: ${problems.join('; ')}. See .env.example.`);
  }
}
