import { PlanField, RowErrors } from './PlanField.js';
import { FieldRow, MenuButton, useFieldWidths } from './rowParts.js';

/** The row that heads a part: its name, any `children` beside it, and its menu. `fields` begins with the name's. */
export function NameRow({ path, name, fields = ['name'], children, ...input }) {
  const widths = useFieldWidths();
  return (
    <>
      <FieldRow menu={<MenuButton path={path} name={name} />}>
        <PlanField
          strong
          path={`${path}.${fields[0]}`}
          placeholder={input.label}
          style={widths.main}
          {...input}
        />
        {children}
      </FieldRow>
      <RowErrors path={path} fields={fields} />
    </>
  );
}
