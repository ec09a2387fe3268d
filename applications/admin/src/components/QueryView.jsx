import { Button, Spinner } from 'react-bootstrap';
import { Notice } from './Notice.jsx';

/** Calls `children` with the query's data. After a failed refresh it stays, under the reason. */
export function QueryView({ query, children }) {
  if (query.isPending) {
    return (
      <div className="p-5 text-center">
        <Spinner role="progressbar" aria-label="Loading" />
      </div>
    );
  }
  return (
    <>
      {query.error && (
        <Notice tone="red">
          {query.error.message}
          <Button
            variant="outline-danger"
            size="sm"
            className="ms-3"
            onClick={() => query.refetch()}
          >
            Try again
          </Button>
        </Notice>
      )}
      {query.data && children(query.data)}
    </>
  );
}
