// The bottom sheet library's own mock, which leaves out the handle, and so a sheet's close button.
function BottomSheet({ handleComponent: Handle, children }) {
  return (
    <>
      <Handle />
      {children}
    </>
  );
}

module.exports = {
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  default: BottomSheet,
};
