import { account } from './en/account';
import { activity } from './en/activity';
import { auth } from './en/auth';
import { billing } from './en/billing';
import { calculator } from './en/calculator';
import { clients } from './en/clients';
import { common } from './en/common';
import { dashboard } from './en/dashboard';
import { estimates } from './en/estimates';
import { imports } from './en/imports';
import { inspections } from './en/inspections';
import { inventory } from './en/inventory';
import { jobs } from './en/jobs';
import { navigation } from './en/navigation';
import { onboarding } from './en/onboarding';
import { photos } from './en/photos';
import { reports } from './en/reports';
import { services } from './en/services';
import { sops } from './en/sops';
import { sync } from './en/sync';
import { team } from './en/team';

export const resources = {
  en: {
    account,
    activity,
    auth,
    billing,
    calculator,
    clients,
    common,
    dashboard,
    estimates,
    imports,
    inspections,
    inventory,
    jobs,
    navigation,
    onboarding,
    photos,
    reports,
    services,
    sops,
    sync,
    team,
  },
} as const;
