import { config } from 'zod';

// The web app's security policy forbids eval, and zod would try it once and be reported for it.
config({ jitless: true });
