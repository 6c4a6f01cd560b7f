import { takeCardLink } from './link';

// It runs before the router reads the address, so that the code stays out of the tab's history.
function takeCardFromAddress() {
  const { href, pathname, search } = window.location;
  if (takeCardLink(href)) window.history.replaceState(window.history.state, '', pathname + search);
}

takeCardFromAddress();
window.addEventListener('popstate', takeCardFromAddress);
