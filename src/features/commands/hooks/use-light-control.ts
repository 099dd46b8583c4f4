export {
  type LightControl,
  useLightCommands as useLightControl,
} from '@/features/commands/hooks/use-light-commands';
