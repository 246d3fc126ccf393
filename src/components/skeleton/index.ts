export * from './RowSkeleton';
export * from './Skeleton';
