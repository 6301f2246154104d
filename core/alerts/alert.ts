export interface AlertNews {
  kind: 'alert';
}
