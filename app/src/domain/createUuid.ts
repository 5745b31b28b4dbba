// The phone entry installs the `crypto.getRandomValues` that uuid needs.
export { v4 as createUuid } from 'uuid';
