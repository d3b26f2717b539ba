export * from './anchoring';
export * from './markGeometry';
export * from './matching';
export * from './model';
