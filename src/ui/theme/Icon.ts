import type { ComponentType } from 'react';

export type Icon = ComponentType<{ color?: string; size?: number; strokeWidth?: number }>;
