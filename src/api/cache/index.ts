export * from '@/api/cache/access-events';
export * from '@/api/cache/commands';
export * from '@/api/cache/devices';
export * from '@/api/cache/doors';
export * from '@/api/cache/permissions';
export * from '@/api/cache/readings';
export * from '@/api/cache/sites';
export * from '@/api/cache/zones';
