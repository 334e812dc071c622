import type { Renderer } from '@/modules/renderer';

export async function loadRenderer(): Promise<Renderer> {
  return (await import('@/modules/renderer')).renderer;
}
