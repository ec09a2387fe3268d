import { palette } from '@pharmacy-club/shared/palette';
import { BarElement, CategoryScale, Chart, Legend, LinearScale, Tooltip } from 'chart.js';
import { Col, Row } from 'react-bootstrap';
import { Bar } from 'react-chartjs-2';
import { FieldTable } from '../../components/FieldTable.jsx';
import { Panel } from '../../components/Page.jsx';
import { money, wholeNumber } from '../../fields/plain-types.jsx';
import { useClub } from '../../hooks/useClub.js';
import { formatInstant, formatMonth } from '../../services/formats.js';

Chart.register(BarElement, CategoryScale, LinearScale, Legend, Tooltip);
Chart.defaults.font.family = 'Poppins, sans-serif';
Chart.defaults.color = palette.muted;

const MEMBERS = { name: 'members', label: 'Members', type: wholeNumber };
const POINTS = { name: 'pointsEarned', label: 'Points earned', type: wholeNumber };
const EARNED = { name: 'cashbackEarned', label: 'Cashback earned', type: money };
const USED = { name: 'cashbackUsed', label: 'Cashback used', type: money };
const DISCOUNT = { name: 'discount', label: 'Voucher discounts', type: money };

const CHARTS = {
  'Members by month': [MEMBERS],
  'Earning by month': [EARNED],
  'Spending by month': [USED, DISCOUNT],
};
const COLOURS = [palette.skyDeep, palette.skyLight];

function MonthlyChart({ title, series, months }) {
  const club = useClub();
  const format = (value) => series[0].type.show(value, club);
  const data = {
    labels: months.map(({ month }) => formatMonth(month, 'short')),
    datasets: series.map(({ name, label }, index) => ({
      label,
      data: months.map((figures) => Number(figures[name])),
      backgroundColor: COLOURS[index],
    })),
  };
  const options = {
    animation: false,
    maintainAspectRatio: false,
    scales: {
      x: { stacked: true, grid: { display: false }, ticks: { maxRotation: 0 } },
      y: { stacked: true, ticks: { precision: 0, maxTicksLimit: 6, callback: format } },
    },
    plugins: {
      legend: { position: 'bottom', labels: { boxWidth: 12 } },
      tooltip: { callbacks: { label: ({ dataset, raw }) => `${dataset.label}: ${format(raw)}` } },
    },
  };
  return (
    <Panel title={title}>
      <div className="chart">
        <Bar
          data={data}
          options={options}
          aria-label={`${title}. The figures are in the table below.`}
        />
      </div>
    </Panel>
  );
}

export default function Trends({ asOf, months }) {
  const club = useClub();
  const month = { label: 'Month', show: (figures) => formatMonth(figures.month) };
  return (
    <>
      <Row className="gx-3">
        {Object.entries(CHARTS).map(([title, series]) => (
          <Col key={title} xl={4}>
            <MonthlyChart title={title} series={series} months={months} />
          </Col>
        ))}
      </Row>
      <details className="mb-4">
        <summary className="mb-2">The charts' figures, as of {formatInstant(asOf, club)}</summary>
        <FieldTable
          label="Figures by month"
          fields={[month, MEMBERS, POINTS, EARNED, USED, DISCOUNT]}
          records={months}
        />
      </details>
    </>
  );
}
