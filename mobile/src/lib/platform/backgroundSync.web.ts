// A browser has no background task. The queue is sent while a tab is open.
export {};
