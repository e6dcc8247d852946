import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthRoutes = {
  SignIn: undefined;
  CreateAccount: { email?: string } | undefined;
  ResetPassword: { email?: string } | undefined;
};

/** Registered in both roles' stacks. */
export type AccountRoutes = {
  PasswordRecovery: undefined;
  Privacy: undefined;
};

export type TeacherTabRoutes = {
  TeacherHome: undefined;
  Library: undefined;
  SharedLibrary: undefined;
  Account: undefined;
};

export type TeacherRoutes = {
  TeacherTabs: NavigatorScreenParams<TeacherTabRoutes> | undefined;

  ClassEditor: { classId: string };
  ClassCode: { classId: string };
  Orgs: undefined;
  OrgDetail: { orgId: string };
  SharedAssessment: { assessmentId: string };

  /** Without `assessmentId`, a new assessment. */
  AssessmentEditor: { assessmentId?: string };
  /** A `questionId` that the assessment does not have starts a new question. */
  QuestionEditor: { assessmentId: string; questionId: string };
  Standards: undefined;

  LiveSession: { sessionId: string; isPresenting?: boolean };

  /** `questionId` or `studentId` opens that question's or student's answers. */
  SessionResults: {
    sessionId: string;
    questionId?: string;
    studentId?: string;
  };
  ClassAnalytics: { classId: string };
  HeatMap: { classId: string };
  StandardDetail: { classId: string; standardId: string };
  StudentProfile: { classId: string; studentId: string };
};

export type StudentTabRoutes = {
  StudentHome: undefined;
  /** Without `classId`, all classes. */
  Progress: { classId?: string } | undefined;
  Goals: undefined;
  Account: undefined;
};

export type StudentRoutes = {
  StudentTabs: NavigatorScreenParams<StudentTabRoutes> | undefined;

  Answer: { sessionId: string };

  SessionReview: { sessionId: string };
};

type AllRoutes = AuthRoutes & AccountRoutes & TeacherRoutes & StudentRoutes;

export type ScreenProps<Name extends keyof AllRoutes> = NativeStackScreenProps<
  AllRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AllRoutes {}
  }
}
