import { doorWalk } from './door.js';
import { ownerWalk } from './owner.js';
import { walk } from './support/walk.js';

// In one file, so that they share a server and Barcelona is imported once.
walk('owner', ownerWalk);
walk('door', doorWalk);
