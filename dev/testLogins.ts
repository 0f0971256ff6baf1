export interface TestLogin {
  email: string;
  displayName: string;
  isModerator: boolean;
}

export const TEST_LOGIN_ROLES = ['contributor', 'secondContributor', 'moderator'] as const;
export type TestLoginRole = (typeof TEST_LOGIN_ROLES)[number];

/** Profiles that the dev backend signs in without a code. They own the sample memories. */
export const TEST_LOGINS: Record<TestLoginRole, TestLogin> = {
  contributor: {
    email: 'contributor@example.org',
    displayName: 'Sample contributor',
    isModerator: false,
  },
  secondContributor: {
    email: 'second-contributor@example.org',
    displayName: 'Sample resident',
    isModerator: false,
  },
  moderator: {
    email: 'moderator@example.org',
    displayName: 'Sample moderator',
    isModerator: true,
  },
};

export const TEST_LOGIN_LABELS: Record<TestLoginRole, string> = {
  contributor: 'Contributor',
  secondContributor: 'Contributor 2',
  moderator: 'Moderator',
};
