import { useTranslation } from 'react-i18next';

export function useRouteTitle(routeName: string): string {
  const { t } = useTranslation();
  const titles: Record<string, string> = t('frame.titles', {
    returnObjects: true,
  });
  return titles[routeName] ?? t('common.appName');
}
