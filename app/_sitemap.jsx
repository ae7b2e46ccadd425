// The router's own sitemap renders outside the root layout, and so outside the children's lock.
export { default } from './+not-found';
