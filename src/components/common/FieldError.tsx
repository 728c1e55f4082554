import Text from './Text';

/** The error of a form control that is not a text field. */
const FieldError = ({ error }: { error?: { message?: string } }) =>
  error?.message ? (
    <Text variant="label" color="danger" role="alert">
      {error.message}
    </Text>
  ) : null;

export default FieldError;
