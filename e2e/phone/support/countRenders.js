import { screen } from "@testing-library/react-native";

const listElements = () => screen.UNSAFE_root.findAll(() => true);

/**
 * Runs `action`, and returns the elements that rendered during it. A render gives each element that
 * it returns a new props object, whereas a component that React skips keeps its children's.
 */
const listRenderedElements = async action => {
    const previousProps = new Set(listElements().map(element => element.props));
    await action();
    const changedElements = listElements().filter(element => !previousProps.has(element.props));
    return [...new Set(changedElements.map(element => element.parent))];
};

/** Counts, by component name, the elements at which the renders of `action` start. */
export const countRenderRoots = async action => {
    const renderedElements = new Set(await listRenderedElements(action));
    const hasRenderedAncestor = ({ parent }) =>
        parent !== null && (renderedElements.has(parent) || hasRenderedAncestor(parent));
    const counts = {};
    for (const element of renderedElements) {
        if (!hasRenderedAncestor(element)) {
            counts[element.type.name] = (counts[element.type.name] ?? 0) + 1;
        }
    }
    return counts;
};
