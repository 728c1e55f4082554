import { listParams } from '../../commands/params';
import CommandButtonRow from './CommandButtonRow';
import CommandPills from './CommandPills';
import CommandSlider from './CommandSlider';
import CommandSwitch from './CommandSwitch';
import type { ControlProps } from './control';

/** The full-width control that suits a command's first parameter. */
const CommandControl = (props: ControlProps) => {
  const [first] = listParams(props.command.params);
  if (!first) {
    return <CommandButtonRow {...props} />;
  }
  const [name, param] = first;
  switch (param.kind) {
    case 'flag':
      return <CommandSwitch {...props} />;
    case 'range':
      return <CommandSlider {...props} name={name} param={param} />;
    case 'choice':
      return <CommandPills {...props} name={name} param={param} />;
    default:
      return <CommandButtonRow {...props} />;
  }
};

export default CommandControl;
