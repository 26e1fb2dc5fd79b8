// The engine runs in a worker, and its libraries read the worker global.
global.self = global;
