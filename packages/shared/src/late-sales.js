/** How many days late a till that was offline may send a sale. */
export const MOST_DAYS_BACK = 30;
