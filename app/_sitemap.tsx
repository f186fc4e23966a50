// Replaces the router's built-in sitemap, which a link could open outside the root layout's guards.
export { NotFoundScreen as default } from '@/components/shell/NotFoundScreen';
