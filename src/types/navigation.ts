import type { ProFeature } from './pro';

export type RouteParams = {
  Gallery: undefined;
  Templates: undefined;
  Settings: undefined;
  Upgrade: { feature: ProFeature } | undefined;
  /** These three work on the open project, which is opened before going to the editor. */
  Editor: undefined;
  Preview: undefined;
  Export: undefined;
};
